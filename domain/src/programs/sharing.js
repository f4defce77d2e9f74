/** What a person can share for a program, each with its field on the enrolment. */
export const SHARING_FLAGS = { readings: 'sharedWithPharmacy', medicines: 'medicinesShared' };
