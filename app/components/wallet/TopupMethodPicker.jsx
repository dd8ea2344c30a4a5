import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { ChipRow, OptionRow, SectionHeader } from "../ui";

const METHOD_STYLES = {
  virtual_account: { illustration: "bank", tone: "dramas" },
  retail_outlet: { illustration: "store", tone: "courier" },
};

/** `value` is `{ method, channel }`. The channels of the selected method appear below it. */
const TopupMethodPicker = ({ channelsByMethod, value, onChange }) => {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" style={styles.picker}>
      <SectionHeader title={t("wallet.topUp.method")} />
      {Object.entries(channelsByMethod).map(([method, channels]) => (
        <Fragment key={method}>
          <OptionRow
            {...METHOD_STYLES[method]}
            title={t(`wallet.methods.${method}.title`)}
            subtitle={t(`wallet.methods.${method}.hint`)}
            isSelected={method === value.method}
            onPress={() => onChange(method === value.method ? value : { method, channel: channels[0] })}
          />
          {method === value.method && (
            <ChipRow
              isWrapped
              options={channels.map((channel) => ({ value: channel, label: t(`wallet.variants.${channel}`) }))}
              value={value.channel}
              onChange={(channel) => onChange({ method, channel })}
            />
          )}
        </Fragment>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { gap: spacing.md, marginTop: spacing.sm },
});

export default TopupMethodPicker;
