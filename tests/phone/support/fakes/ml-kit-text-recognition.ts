import { File } from 'expo-file-system';

/** Reads the scene that the fake camera wrote: a row for each line, a box for each part between tabs. */
async function recognize(uri: string) {
  const rows = (await new File(uri).text()).split('\n');
  const lines = rows.flatMap((row, down) =>
    row.split('\t').map((text, across) => ({
      text,
      frame: { left: across * 400, top: down * 40, width: 300, height: 30 },
    })),
  );
  return { blocks: [{ lines }] };
}

export default { recognize: jest.fn(recognize) };
