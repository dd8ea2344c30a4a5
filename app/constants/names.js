/** The server's limit for the name of a user, a parcel's contact and an emergency contact. */
export const MAX_NAME_LENGTH = 80;
