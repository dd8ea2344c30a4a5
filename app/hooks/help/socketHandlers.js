import i18n from "../../locales";
import { findCurrentRoute, navigationRef } from "../../navigation/navigationRef";
import { showToast } from "../../stores/toastStore";
import { SUPPORT_KEY } from "./ticketCache";

const handleTicketUpdate = ({ id: ticketId, status }, { queryClient }) => {
  queryClient.invalidateQueries({ queryKey: SUPPORT_KEY });
  const isOnScreen = findCurrentRoute()?.params?.ticketId === ticketId;
  if (status === "answered" && !isOnScreen) {
    showToast({ message: i18n.t("help.replied"), onPress: () => navigationRef.navigate("HelpTicket", { ticketId }) });
  }
};

export default { "support:update": handleTicketUpdate };
