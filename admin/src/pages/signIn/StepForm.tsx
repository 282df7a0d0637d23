import { Stack, Text, Title } from "@mantine/core";
import type { ReactElement, ReactNode, SyntheticEvent } from "react";

interface StepFormProps {
  title: string;
  description: ReactNode;
  onSubmit: () => void;
  children: ReactNode;
}

export function StepForm({ title, description, onSubmit, children }: StepFormProps): ReactElement {
  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    onSubmit();
  }

  return (
    <form noValidate onSubmit={handleSubmit}>
      <Title>{title}</Title>
      <Text c="dimmed" mt={4} mb="md">
        {description}
      </Text>
      <Stack>{children}</Stack>
    </form>
  );
}
