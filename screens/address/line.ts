export interface Words {
  street: string;
  house: string;
}

const AFTER_LAST_COMMA = /^(.+),([^,]*\d[^,]*)$/;
const TRAILING_NUMBER = /^(.*?\D)\s(\d[\d/]*\s?(?:\D{0,7}\d+|\D)?)$/;

/** A comma in the house would move the place where the line splits again. */
export const joinLine = ({ street, house }: Words): string =>
  [street.trim(), house.replace(/[\s,]+/g, ' ').trim()].filter(Boolean).join(', ');

export function splitLine(line: string): Words {
  const text = line.replace(/[\s,]+$/, '');
  const [, street = text, house = ''] =
    AFTER_LAST_COMMA.exec(text) ?? TRAILING_NUMBER.exec(text) ?? [];
  return { street: street.trim(), house: house.trim() };
}
