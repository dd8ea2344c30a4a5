import { useProblemReport } from "../../../hooks/driver/useJobActions";
import ReasonButton from "./ReasonButton";

const listProblems = ({ kind, paymentMethod }) =>
  [
    kind !== "ride" && "recipient_absent",
    paymentMethod === "cash" && "customer_did_not_pay",
    "breakdown",
    "other",
  ].filter(Boolean);

const ReportProblemButton = ({ order }) => {
  const report = useProblemReport(order.id);

  return (
    <ReasonButton
      keyPrefix="driver.problem"
      reasons={listProblems(order)}
      mutation={report}
      onConfirm={({ reason, text }) => report.mutate({ problem: reason, note: reason === "other" ? text : undefined })}
    />
  );
};

export default ReportProblemButton;
