/** The maintenance course that cleans the tub. It runs without laundry. */
export const TUB_CLEAN_COURSE_ID = 'tub-clean';
