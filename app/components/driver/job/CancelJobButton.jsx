import { useJobCancellation } from "../../../hooks/driver/useJobActions";
import ReasonButton from "./ReasonButton";

const REASONS = ["breakdown", "unreachable", "roadClosed", "other"];

const CancelJobButton = ({ orderId }) => {
  const cancellation = useJobCancellation(orderId);

  return (
    <ReasonButton
      keyPrefix="driver.cancel"
      reasons={REASONS}
      mutation={cancellation}
      onConfirm={({ text }) => cancellation.mutate(text)}
    />
  );
};

export default CancelJobButton;
