type RejectionCode =
  | 'missing_value'
  | 'column_count'
  | 'field_too_long'
  | 'undecodable_text'
  | 'invalid_id'
  | 'invalid_link'
  | 'invalid_price'
  | 'non_positive_price'
  | 'price_range'
  | 'ambiguous_price'
  | 'other_currency'
  | 'invalid_availability'
  | 'invalid_date'
  | 'ambiguous_date'
  | 'no_category';

/** Rejects one row. A value parser's message continues the phrase `<column> "<value>"`. */
export class InvalidValueError extends Error {
  override readonly name = 'InvalidValueError';

  constructor(
    readonly code: RejectionCode,
    message: string,
  ) {
    super(message);
  }
}
