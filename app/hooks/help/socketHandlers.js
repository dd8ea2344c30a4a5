import i18n from "../../locales";
import { navigationRef } from "../../navigation/navigationRef";
import { showToast } from "../../stores/toastStore";
import { SUPPORT_KEY } from "./ticketCache";

const handleTicketUpdate = ({ id: ticketId, status }, { queryClient }) => {
  queryClient.invalidateQueries({ queryKey: SUPPORT_KEY });
  const isOnScreen = navigationRef.isReady() && navigationRef.getCurrentRoute().params?.ticketId === ticketId;
  if (status === "answered" && !isOnScreen) {
    showToast({ message: i18n.t("help.replied"), onPress: () => navigationRef.navigate("HelpTicket", { ticketId }) });
  }
};

export default { "support:update": handleTicketUpdate };
