// The characters of PDF's built-in Helvetica, by width in thousandths of the type size.
// Kept here so that laying a page out needs no PDF library. A test holds them to the library's metrics.

/** By character code. */
export type Widths = (number | undefined)[];

function byCode(byWidth: Record<number, string>): Widths {
  const widths: Widths = [];
  for (const [width, characters] of Object.entries(byWidth)) {
    for (const character of characters) widths[character.charCodeAt(0)] = Number(width);
  }
  return widths;
}

export const REGULAR_WIDTHS = byCode({
  '191': "'",
  '222': 'ijl‘’‚',
  '260': '|¦',
  '278': ' !,./:;I[\\]ft·ÌÍÎÏìíîï',
  '333': '()-`r¡¨¯²³´¸¹ˆ˜“”„‹›',
  '334': '{}',
  '350': '•',
  '355': '"',
  '365': 'º',
  '370': 'ª',
  '389': '*',
  '400': '°',
  '469': '^',
  '500': 'JcksvxyzçýÿšŸž',
  '537': '¶',
  '556': '#$0123456789?L_abdeghnopqu¢£¤¥§«µ»àáâãäåèéêëðñòóôõöùúûüþƒ–†‡€',
  '584': '+<=>~¬±×÷',
  '611': 'FTZ¿ßøŽ',
  '667': '&ABEKPSVXYÀÁÂÃÄÅÈÉÊËÝÞŠ',
  '722': 'CDHNRUwÇÐÑÙÚÛÜ',
  '737': '©®',
  '778': 'GOQÒÓÔÕÖØ',
  '833': 'Mm',
  '834': '¼½¾',
  '889': '%æ',
  '944': 'Wœ',
  '1000': 'ÆŒ—…‰™',
  '1015': '@',
});

export const BOLD_WIDTHS = byCode({
  '238': "'",
  '278': ' ,./I\\ijl·ÌÍÎÏìíîï‘’‚',
  '280': '|¦',
  '333': '!()-:;[]`ft¡¨¯²³´¸¹ˆ˜‹›',
  '350': '•',
  '365': 'º',
  '370': 'ª',
  '389': '*r{}',
  '400': '°',
  '474': '"',
  '500': 'zž“”„',
  '556': '#$0123456789J_aceksvxy¢£¤¥§«¶»àáâãäåçèéêëýÿšŸƒ–†‡€',
  '584': '+<=>^~¬±×÷',
  '611': '?FLTZbdghnopquµ¿ßðñòóôõöøùúûüþŽ',
  '667': 'EPSVXYÈÉÊËÝÞŠ',
  '722': '&ABCDHKNRUÀÁÂÃÄÅÇÐÑÙÚÛÜ',
  '737': '©®',
  '778': 'GOQwÒÓÔÕÖØ',
  '833': 'M',
  '834': '¼½¾',
  '889': '%mæ',
  '944': 'Wœ',
  '975': '@',
  '1000': 'ÆŒ—…‰™',
});
