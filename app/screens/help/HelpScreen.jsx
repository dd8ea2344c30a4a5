import { useTranslation } from "react-i18next";

import HelpTopics from "../../components/help/HelpTopics";
import TicketCard from "../../components/help/TicketCard";
import { BlockSkeleton, EmptyState, QueryList, Screen } from "../../components/ui";
import { spacing } from "../../constants/theme";
import { useTickets } from "../../hooks/help/useTickets";

const SKELETON_HEIGHTS = [112, 112];

const HelpScreen = () => {
  const { t } = useTranslation();
  const query = useTickets();

  return (
    <Screen isGrouped title={t("help.title")}>
      <QueryList
        query={query}
        gap={spacing.md}
        header={<HelpTopics />}
        skeleton={<BlockSkeleton blockHeights={SKELETON_HEIGHTS} />}
        renderItem={({ item }) => <TicketCard ticket={item} />}
        emptyState={<EmptyState illustration="lifebuoy" title={t("help.empty")} message={t("help.emptyMessage")} />}
      />
    </Screen>
  );
};

export default HelpScreen;
