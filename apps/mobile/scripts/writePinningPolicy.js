// Run by Gradle and Xcode: node writePinningPolicy.js <android|ios> <output file>
const fs = require('node:fs');
const path = require('node:path');

const { renderAndroidPolicy, renderIosPolicy } = require('./pinning');
const { readReleaseSettings } = require('./releaseSettings');

const [platform, outputFile] = process.argv.slice(2);
const renderPolicy = { android: renderAndroidPolicy, ios: renderIosPolicy }[platform];
const policy = renderPolicy(readReleaseSettings(process.env));

fs.mkdirSync(path.dirname(outputFile), { recursive: true });
fs.writeFileSync(outputFile, policy);
