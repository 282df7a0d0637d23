import { Box, Group } from "@mantine/core";
import type { ReactElement } from "react";
import type { FormFields } from "./FormFields";
import { AddItemButton, ListItemActions } from "./ListField";
import { LocalizedTextInput } from "./LocalizedTextInput";
import { EMPTY_TEXT, type LocalizedText } from "./localizedText";

interface TextListFieldProps {
  form: FormFields;
  path: string;
  items: LocalizedText[];
  itemLabel: string;
  addLabel: string;
}

export function TextListField({
  form,
  path,
  items,
  itemLabel,
  addLabel,
}: TextListFieldProps): ReactElement {
  const itemPaths = items.map((_, index) => `${path}.${index}`);
  const { error, onChange } = form.getInputProps(path);
  return (
    <>
      {itemPaths.map((itemPath, index) => {
        const name = `${itemLabel} ${index + 1}`;
        return (
          <Group key={itemPath} gap={4} align="flex-start" justify="flex-end">
            <Box flex="1 1 16rem">
              <LocalizedTextInput form={form} path={itemPath} label={name} />
            </Box>
            <Box mt={{ xs: 30 }}>
              <ListItemActions
                form={form}
                path={path}
                index={index}
                itemCount={items.length}
                name={name}
                isOrdered
              />
            </Box>
          </Group>
        );
      })}
      <AddItemButton
        label={addLabel}
        listError={error}
        onClick={() => onChange([...items, EMPTY_TEXT])}
      />
    </>
  );
}
