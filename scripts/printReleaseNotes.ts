import { readFileSync } from 'node:fs';
import { releaseNotes } from './releaseNotes';

const STANDARD_INPUT = 0;

console.log(releaseNotes(readFileSync(STANDARD_INPUT, 'utf8').split('\n')));
