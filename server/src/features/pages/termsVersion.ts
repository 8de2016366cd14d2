/** The date of the latest change to the policy pages. Stored with each user who accepts them. */
export const TERMS_VERSION = '2027-01-07';
