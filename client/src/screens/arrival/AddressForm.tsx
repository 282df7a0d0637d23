import type { Origin } from "@meltem/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { Button } from "@/ui/components/Button";
import { Chip } from "@/ui/components/Chip";
import { Text } from "@/ui/components/Text";
import { TextField } from "@/ui/components/TextField";
import { layout } from "@/ui/tokens";
import { type AddressMatch, useAddressSearch } from "./useAddressSearch";

const MAX_ADDRESS_LENGTH = 200;

type AddressFormProps = {
  origins: Origin[];
  match: AddressMatch | null;
  onMatchChange: (match: AddressMatch | null) => void;
};

export function AddressForm({ origins, match, onMatchChange }: AddressFormProps): ReactElement {
  const { t } = useTranslation();
  const [address, setAddress] = useState("");
  const search = useAddressSearch(origins);
  const isBlank = address.trim() === "";

  function changeAddress(text: string): void {
    setAddress(text);
    search.reset();
    onMatchChange(null);
  }

  function submitAddress(): void {
    if (isBlank) return;
    Keyboard.dismiss();
    search.mutate(address.trim(), {
      onSuccess: ([first, second]) => onMatchChange(first && !second ? first : null),
    });
  }

  return (
    <>
      <TextField
        label={t("arrival.address.label")}
        placeholder={t("arrival.address.placeholder")}
        value={address}
        error={search.data?.length === 0 ? t("arrival.address.notFound") : undefined}
        maxLength={MAX_ADDRESS_LENGTH}
        autoComplete="street-address"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={changeAddress}
        onSubmitEditing={submitAddress}
      />
      {search.data && search.data.length > 1 && (
        <View>
          <Text variant="label">{t("arrival.address.ambiguous")}</Text>
          <View style={layout.wrap}>
            {search.data.map(option => (
              <Chip
                key={option.name}
                role="radio"
                variant="field"
                label={option.name}
                selected={option === match}
                onPress={() => onMatchChange(option)}
              />
            ))}
          </View>
        </View>
      )}
      {!search.data?.length && (
        <Button
          label={t("arrival.address.submit")}
          loading={search.isPending}
          disabled={isBlank}
          onPress={submitAddress}
        />
      )}
    </>
  );
}
