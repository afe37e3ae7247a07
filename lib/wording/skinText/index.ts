/** The words for marks and pauses, on every screen and page. */
export * from './inReport';
export * from './names';
export * from './onScreen';
