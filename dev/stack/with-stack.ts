// `with-stack [--web ENTRY_POINT] [--functions ENTRY_POINT] -- COMMAND`
import { parseArgs } from 'node:util';
import { runWithCleanup } from './lifetime';
import { runWithTestStack, type TestStackOptions } from './test-stack';

const { values, positionals } = parseArgs({
  options: { web: { type: 'string' }, functions: { type: 'string' } },
  allowPositionals: true,
});

runWithCleanup(() => runWithTestStack(positionals, values as TestStackOptions));
