/** Node module hook that lets the app's locale files be imported without an import attribute. */
async function resolveModule(specifier, context, resolveNext) {
  const result = await resolveNext(specifier, context);
  return result.url.endsWith('.json') ? { ...result, importAttributes: { type: 'json' } } : result;
}

export { resolveModule as resolve };
