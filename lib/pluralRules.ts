// Hermes has no Intl.PluralRules, without which Russian counts show as raw keys.
import 'intl-pluralrules';
