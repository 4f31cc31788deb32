// Plain JavaScript, because an older Node cannot run the TypeScript that everything else is in.
if (!process.version.startsWith('v24.')) {
  console.error(`Self Care needs Node 24, and this is Node ${process.versions.node}.`);
  process.exit(1);
}
