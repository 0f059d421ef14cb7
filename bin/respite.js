#!/usr/bin/env node
import '../backend/dist/server/cli.js';
