import PendingDeletionPrompt from "../components/account/PendingDeletionPrompt";
import DriverOverlay from "../components/driver/DriverOverlay";
import AppLock from "../components/security/AppLock";
import PushListener from "./PushListener";

/** Components that stay mounted above every screen while a user is signed in. A later one covers an earlier one. */
export const overlays = [PushListener, DriverOverlay, PendingDeletionPrompt, AppLock];
