export interface Words {
  street: string;
  house: string;
}

const AFTER_LAST_COMMA = /^(.+),([^,]*\d[^,]*)$/;
const TRAILING_NUMBER = /^(.*?\D)\s(\d[\d/]*\s?(?:\D{0,7}\d+|\D)?)$/;
const TRAILING_APARTMENT =
  /^(.*)[\s,](?:кв|квартира|оф|офис|apt|apartment|flat)\.?\s*(\d[^\s,]*)[\s,]*$/i;

/** A comma in the house would move the place where the line splits again. */
export const joinLine = ({ street, house }: Words): string =>
  [street.trim(), house.replace(/[\s,]+/g, ' ').trim()].filter(Boolean).join(', ');

export function splitLine(line: string): Words {
  const text = line.replace(/[\s,]+$/, '');
  const [, street = text, house = ''] =
    AFTER_LAST_COMMA.exec(text) ?? TRAILING_NUMBER.exec(text) ?? [];
  return { street: street.trim(), house: house.trim() };
}

export function splitApartment(text: string): { line: string; apartment: string | undefined } {
  const [, line = text, apartment] = TRAILING_APARTMENT.exec(text) ?? [];
  return { line, apartment };
}
