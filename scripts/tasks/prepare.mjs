import { realpathSync } from 'node:fs';

import { applyPatches, node, root } from './shell.mjs';

applyPatches();

// An install from a git URL runs this hook, and not `prepack`, before it packs its temporary clone.
// npm is then working for another folder, which it never is during a plain install in a checkout.
const project = process.env.npm_config_local_prefix;
if (project && realpathSync(project) !== realpathSync(root)) node(['scripts/tasks/build.mjs']);
