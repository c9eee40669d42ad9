import { back, dismiss, first, pick, tab, tap, toHome, type } from './steps';

const SHEET = `Date,Category,Note,Amount
2020-03-14,Pets,Vet for 2 cats,45.50
2020-03-15,Pets,Food,12
Total,,,57.50`;

export const chooseFile = (text) => async (page) => {
  const chooser = page.waitForEvent('filechooser');
  await tap('Choose a file')(page);
  await (await chooser).setFiles({ name: 'Notebook.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
};

const until = (name) => (page) => page.getByRole('button', { name }).first().waitFor();

export const EXCHANGE_STOPS = {
  import: [tab('Settings'), first(/^Import/), until('Choose a file')],
  'import-refused': [chooseFile('Dear diary'), until('Choose a file')],
  'import-questions': [chooseFile(SHEET), until(/^Which currency/)],
  'import-currency': [first(/^Which currency/)],
  'import-preview': [
    type('Search', 'NZD'),
    pick('NZD · New Zealand Dollar'),
    until(/NZD/),
    pick('Money out'),
    until('Import 2 transactions'),
  ],
  'import-wallet': [first(/^Notebook, New/)],
  'import-column': [dismiss, first(/^Note, read as/)],
  'import-discard': [dismiss, back],
  'import-done': [tap('Keep editing'), tap('Import 2 transactions'), until(/^Undo the import of/)],
  'import-undo': [first(/^Undo the import of/)],
  export: [tap('Undo the import'), back, first(/^Export/), until('Export as CSV')],
  'export-code': [tap('Export as CSV')],
  'after-exchange': [back, back, toHome],
};
