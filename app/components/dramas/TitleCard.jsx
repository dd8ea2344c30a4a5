import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { Text, Touchable } from "../ui";
import Poster from "./Poster";

const TitleCard = ({ title, width }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      label={title.name}
      onPress={() => navigation.navigate("DramaDetail", { titleId: title.id })}
      style={{ width }}
    >
      <Poster title={title} width={width} style={styles.poster} />
      <Text variant="label" weight="semibold" numberOfLines={2}>
        {title.name}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {t(`dramas.genres.${title.genre}`)}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  poster: { marginBottom: spacing.sm },
});

export default TitleCard;
