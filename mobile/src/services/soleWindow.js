/** A phone runs one copy of the app, so it always has the storage to itself. */
export const claimStorage = ({ onGranted }) => onGranted();
