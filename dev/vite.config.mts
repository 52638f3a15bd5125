import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig, type Rolldown } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const WORKLETS = 'react-native-worklets/plugin';
const LIBRARIES_WITH_WORKLETS =
    /node_modules\/(react-native-(gesture-handler|reanimated)|reanimated-color-picker)\/.*\.js$/;

const port = Number(process.env.PORT ?? 5173);
const fromRoot = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** These libraries count on Metro to compile their worklets and to turn images into sources. */
const compileLikeMetro = (id: RegExp): Rolldown.Plugin => ({
    name: 'compile-like-metro',
    transform: {
        filter: { id },
        async handler(source, filename) {
            const result = await transformAsync(source, {
                filename,
                babelrc: false,
                configFile: false,
                parserOpts: { plugins: ['jsx'] },
                plugins: [WORKLETS],
            });
            return result?.code?.replace(/require\(['"][^'"]+\.png['"]\)/g, '$&.default');
        },
    },
});

// Caches and builds are kept by port, so that several servers can run from one checkout.
export default defineConfig({
    root: fromRoot('dev'),
    cacheDir: fromRoot(`node_modules/.vite/${port}`),
    plugins: [rnw({ babel: { plugins: [WORKLETS] } })],
    resolve: { alias: { '@': fromRoot('src') } },
    optimizeDeps: { rolldownOptions: { plugins: [compileLikeMetro(LIBRARIES_WITH_WORKLETS)] } },
    server: { port, strictPort: 'PORT' in process.env },
    preview: { port, strictPort: true },
    build: {
        outDir: fromRoot(`dist/${port}`),
        emptyOutDir: true,
        chunkSizeWarningLimit: Infinity,
        // In a build, rnw already compiles the libraries whose names start with react-native.
        rolldownOptions: { plugins: [compileLikeMetro(/reanimated-color-picker\/.*\.js$/)] },
    },
});
