import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { useBillProducts } from "../../hooks/bills/useBillCatalogue";
import { formatRupiah } from "../../utils/money";
import { BoundedText, Card, EmptyState, QueryView, SectionHeader, Skeleton, SkeletonGroup } from "../ui";

const CARD_HEIGHT = 78;
const SKELETON_CARD_COUNT = 6;

const ProductCard = ({ product, isLoading, isDisabled, onPress }) => {
  const { t } = useTranslation();
  const priceText = t("bills.form.price", { price: formatRupiah(product.price) });

  return (
    <Card
      label={`${product.name}, ${priceText}`}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, styles.card, isLoading && styles.selectedCard, isDisabled && styles.disabledCard]}
    >
      <BoundedText variant="subtitle">{product.name}</BoundedText>
      {isLoading ? (
        <ActivityIndicator color={colors.brand} style={styles.spinner} />
      ) : (
        <BoundedText variant="caption" weight="medium" color="brandText">
          {priceText}
        </BoundedText>
      )}
    </Card>
  );
};

const ProductGrid = ({ provider, loadingProductCode, isDisabled, onSelect }) => {
  const { t } = useTranslation();
  const productsQuery = useBillProducts(provider);

  const skeleton = (
    <SkeletonGroup style={styles.grid}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Skeleton key={index} height={CARD_HEIGHT} radius={radii.lg} style={styles.cell} />
      ))}
    </SkeletonGroup>
  );

  const renderProducts = ({ items }) =>
    items.length === 0 ? (
      <EmptyState
        illustration="hourglass"
        title={t("bills.form.noProducts")}
        actionTitle={t("common.retry")}
        onActionPress={() => productsQuery.refetch()}
      />
    ) : (
      <View style={styles.grid}>
        {items.map((product) => (
          <ProductCard
            key={product.code}
            product={product}
            isLoading={product.code === loadingProductCode}
            isDisabled={isDisabled}
            onPress={() => onSelect(product)}
          />
        ))}
      </View>
    );

  return (
    <>
      <SectionHeader title={t("bills.form.chooseProduct")} />
      <QueryView query={productsQuery} skeleton={skeleton}>
        {renderProducts}
      </QueryView>
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", rowGap: spacing.md },
  cell: { width: "48.3%" },
  card: { minHeight: CARD_HEIGHT, gap: 2, paddingHorizontal: spacing.md, borderRadius: radii.lg },
  selectedCard: { borderColor: colors.brand, backgroundColor: colors.brandSurface },
  disabledCard: { opacity: 0.5 },
  spinner: { alignSelf: "flex-start" },
});

export default ProductGrid;
