#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import server from '../dist/server.cjs';

await server.serve(fileURLToPath(new URL('../dist/web', import.meta.url)));
