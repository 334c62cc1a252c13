export interface DateFieldProps {
  label: string;
  /** YYYY-MM-DD, or empty for none. */
  value: string;
  error?: string;
  submitCount?: number;
  onChange(date: string): void;
}
