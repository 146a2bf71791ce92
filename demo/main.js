import { serveDemo } from './serveDemo.js';

await serveDemo({ PORT: process.env.PORT });
