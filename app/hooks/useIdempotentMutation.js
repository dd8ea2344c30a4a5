import { useEffect, useEffectEvent, useRef, useState } from "react";

import { recoverIdempotentRequest, sendIdempotentRequest } from "../stores/idempotentRequest";
import { useIsOffline } from "./useIsOffline";

const IDLE = { status: "idle", error: null };

/**
 * Runs a request that creates an order or moves money at most once, across double taps, timeouts and restarts.
 *
 * `scope` names the action, such as "transfer" or `tip:${orderId}`. `mutationFn(variables, idempotencyKey)` sends it.
 * `submitRequest(variables)` resolves to `{ data }` or `{ error }` and never rejects. `onSuccess(data)` also runs on
 * mount and on reconnection, when a request whose response was lost turns out to have succeeded, unless
 * `isObsolete(data)` is true.
 */
export const useIdempotentMutation = ({ scope, mutationFn, onSuccess, onError, isObsolete }) => {
  const [state, setState] = useState(IDLE);
  const submissionRef = useRef(null);
  const recoveryRef = useRef(null);
  const isOffline = useIsOffline();

  const onChecking = () => setState({ status: "checking", error: null });

  const reportSuccess = (data) => {
    setState(IDLE);
    onSuccess?.(data);
    return { data };
  };

  const reportError = (error) => {
    setState({ status: "idle", error });
    onError?.(error);
    return { error };
  };

  const runSubmission = async (variables) => {
    const recoveredResult = await recoveryRef.current;
    if (recoveredResult) return recoveredResult;
    setState({ status: "sending", error: null });
    const sendWithKey = (idempotencyKey) => mutationFn(variables, idempotencyKey);
    return sendIdempotentRequest({ scope, sendWithKey, onChecking }).then(reportSuccess, reportError);
  };

  const submitRequest = (variables) => {
    submissionRef.current ??= runSubmission(variables).finally(() => {
      submissionRef.current = null;
    });
    return submissionRef.current;
  };

  const runRecovery = async () => {
    const response = await recoverIdempotentRequest({ scope, onChecking });
    if (response && !isObsolete?.(response.body)) return reportSuccess(response.body);
    setState((current) => (current.status === "checking" ? IDLE : current));
    return null;
  };

  const startRecovery = useEffectEvent(() => {
    if (submissionRef.current) return;
    recoveryRef.current ??= runRecovery().finally(() => {
      recoveryRef.current = null;
    });
  });

  useEffect(() => {
    if (!isOffline) startRecovery();
  }, [scope, isOffline]);

  return {
    submitRequest,
    isPending: state.status !== "idle",
    isChecking: state.status === "checking",
    error: state.error,
    clearError: () => setState((current) => (current.error ? IDLE : current)),
  };
};
