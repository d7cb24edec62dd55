import { format, formatDistanceToNowStrict, isThisYear, parseISO } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';

interface FormatterOptions {
  languageTag: string;
  currency: string;
  priceDecimals: number;
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Decimals become numbers here only to be displayed. Dates and instants are ISO strings. */
export function createFormatters({ languageTag, currency, priceDecimals }: FormatterOptions) {
  const createCurrencyFormat = (minimumFractionDigits: number, maximumFractionDigits: number) =>
    new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits,
      maximumFractionDigits,
    });
  const moneyFormat = createCurrencyFormat(2, 2);
  const wholeMoneyFormat = createCurrencyFormat(0, 0);
  const priceFormat = createCurrencyFormat(2, Math.max(2, priceDecimals));
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 6 });
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric', minute: '2-digit' });
  const isSpanish = languageTag.startsWith('es');
  const locale = isSpanish ? es : enUS;

  const formatFullDate = (date: string) => format(parseISO(date), 'PP', { locale });
  const formatDate = (date: string) =>
    isThisYear(parseISO(date))
      ? format(parseISO(date), isSpanish ? 'd MMM' : 'MMM d', { locale })
      : formatFullDate(date);
  const formatTime = (instant: string) => timeFormat.format(parseISO(instant));

  return {
    formatMoney: (amount: string) => moneyFormat.format(Number(amount)),
    formatWholeMoney: (amount: string) => wholeMoneyFormat.format(Number(amount)),
    formatPrice: (unitPrice: string) => priceFormat.format(Number(unitPrice)),
    formatNumber: (value: string | number) => numberFormat.format(Number(value)),
    formatDate,
    formatFullDate,
    formatMonth: (month: string) => format(parseISO(month), 'MMM', { locale }),
    formatTime,
    formatDateTime: (instant: string) => `${formatDate(instant)}, ${formatTime(instant)}`,
    formatTimeAgo: (instant: string) =>
      formatDistanceToNowStrict(parseISO(instant), { addSuffix: true, locale }),
  };
}

/** Joins the non-empty parts of a subtitle. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
