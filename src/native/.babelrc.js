/** Writes BERM_API_URL into apiUrl.ts when the app is bundled. */
module.exports = babel => {
  const apiUrl = babel.cache.using(() => process.env.BERM_API_URL ?? '');
  if (babel.env('production') && !/^https:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      `A release bundle requires BERM_API_URL to be an https:// URL, but it is "${apiUrl}".`,
    );
  }
  return {
    plugins: [
      ['transform-inline-environment-variables', {include: ['BERM_API_URL']}],
    ],
  };
};
