import { useErrorMessage } from "../../hooks/useErrorMessage";
import Notice from "./Notice";

/** Renders nothing without an `error`. */
const ErrorNotice = ({ error }) => {
  const getErrorMessage = useErrorMessage();

  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
};

export default ErrorNotice;
