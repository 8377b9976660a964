/** The length of an organisation password, for the app's form and the server alike. */
export const PASSWORD_LENGTH = { min: 8, max: 200 };
