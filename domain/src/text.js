export const isBlank = text => typeof text !== 'string' || text.trim() === '';

// Case, accents, spacing and punctuation fall away, so "sw1a1aa" equals "SW1A 1AA".
export const squash = text =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~\u0300-\u036f\u2010-\u201f]+/g, '');

export const groupThousands = digits =>
  String(digits).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
