/** The reason for which a whole file cannot be imported. */
export type FileRefusal =
  | { cause: 'tooLarge' | 'unreadable' | 'notUtf8' | 'noHeader' | 'noRows' }
  | { cause: 'unbalancedQuote'; rowNumber: number };
