import { ActionIcon, Button, Group, Input, Paper, Stack, Text } from "@mantine/core";
import { ArrowDown, ArrowUp, Plus, Trash2 } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { FormFields } from "./FormFields";

interface ListFieldProps<Item> {
  form: FormFields;
  path: string;
  items: Item[];
  isOrdered?: boolean;
  getItemName: (item: Item, index: number) => string;
  renderItem: (itemPath: string, item: Item) => ReactNode;
}

/** A titled block of inputs for each item of an array value. */
export function ListField<Item>({
  form,
  path,
  items,
  isOrdered,
  getItemName,
  renderItem,
}: ListFieldProps<Item>): ReactElement[] {
  return items.map((item, index) => {
    const itemPath = `${path}.${index}`;
    const name = getItemName(item, index);
    return (
      <Paper shadow="none" key={itemPath} role="group" aria-label={name} withBorder p="md" pt={4}>
        <Group justify="space-between" wrap="nowrap" gap={0} mr={-12}>
          <Text fw={600}>{name}</Text>
          <ListItemActions
            form={form}
            path={path}
            index={index}
            itemCount={items.length}
            name={name}
            isOrdered={isOrdered}
          />
        </Group>
        <Stack gap="sm">{renderItem(itemPath, item)}</Stack>
      </Paper>
    );
  });
}

interface ListItemActionsProps {
  form: FormFields;
  path: string;
  index: number;
  itemCount: number;
  name: string;
  isOrdered?: boolean;
}

export function ListItemActions({
  form,
  path,
  index,
  itemCount,
  name,
  isOrdered,
}: ListItemActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Group gap={0} wrap="nowrap">
      {isOrdered && (
        <>
          <ActionIcon
            aria-label={t("content.list.moveUp", { name })}
            disabled={index === 0}
            onClick={() => form.reorderListItem(path, { from: index, to: index - 1 })}
          >
            <ArrowUp size={18} />
          </ActionIcon>
          <ActionIcon
            aria-label={t("content.list.moveDown", { name })}
            disabled={index === itemCount - 1}
            onClick={() => form.reorderListItem(path, { from: index, to: index + 1 })}
          >
            <ArrowDown size={18} />
          </ActionIcon>
        </>
      )}
      <ActionIcon
        aria-label={t("content.list.remove", { name })}
        onClick={() => form.removeListItem(path, index)}
      >
        <Trash2 size={18} />
      </ActionIcon>
    </Group>
  );
}

interface AddItemButtonProps {
  label: string;
  /** An error of the list as a whole, such as its length. */
  listError: ReactNode;
  onClick: () => void;
}

export function AddItemButton({ label, listError, onClick }: AddItemButtonProps): ReactElement {
  return (
    <Group>
      <Button variant="default" leftSection={<Plus size={18} />} onClick={onClick}>
        {label}
      </Button>
      {listError && <Input.Error>{listError}</Input.Error>}
    </Group>
  );
}
