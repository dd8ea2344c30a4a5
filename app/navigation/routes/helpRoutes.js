import HelpScreen from "../../screens/help/HelpScreen";
import HelpTicketScreen from "../../screens/help/HelpTicketScreen";
import ReportProblemScreen from "../../screens/help/ReportProblemScreen";

export default [
  { name: "Help", component: HelpScreen },
  { name: "HelpTicket", component: HelpTicketScreen },
  { name: "ReportProblem", component: ReportProblemScreen },
];
