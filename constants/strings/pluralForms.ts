/** A phrase in each CLDR plural category of Arabic; `#` stands for the number. */
export interface PluralForms {
  /** Defaults to `other`. */
  zero?: string;
  one: string;
  two: string;
  /** 3–10, 103–110, … */
  few: string;
  /** 11–99, 111–199, … */
  many: string;
  /** 100–102, 200–202, … */
  other: string;
}
