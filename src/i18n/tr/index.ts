import { app } from './app';
import { coverage } from './coverage';
import { demo } from './demo';
import { privacy } from './privacy';
import { report } from './report';
import { terminal } from './terminal';

export const tr = { app, coverage, demo, privacy, report, terminal };
