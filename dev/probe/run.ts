// `npm run -s probe -- KIND FILE...` prints, as one line of JSON a file, what the product reads from it.
const KINDS = ['sheet', 'manual', 'video', 'plate', 'voice', 'track'];

async function main([kind = '', ...files]: string[]): Promise<void> {
  if (!KINDS.includes(kind)) {
    console.error(`Usage: npm run -s probe -- ${KINDS.join('|')} FILE...`);
    process.exit(2);
  }
  const { probeFile } = (await import(`./${kind}`)) as { probeFile: (file: string) => Promise<unknown> };
  for (const file of files) console.log(JSON.stringify(await probeFile(file)));
}

void main(process.argv.slice(2));

export {};
