import { useTranslation } from "react-i18next";

import BillForm from "../../components/bills/BillForm";
import { getCategoryName } from "../../components/bills/describeBill";
import { BlockSkeleton, PlaceholderScreen } from "../../components/ui";
import { useBillProviders } from "../../hooks/bills/useBillCatalogue";

const BillFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { category, account } = route.params;
  const providersQuery = useBillProviders(category);

  if (providersQuery.data) {
    return <BillForm key={category} category={category} providers={providersQuery.data} initialAccount={account} />;
  }
  return (
    <PlaceholderScreen
      title={getCategoryName(t, category)}
      query={providersQuery}
      skeleton={<BlockSkeleton blockHeights={[44, 96]} />}
    />
  );
};

export default BillFormScreen;
