import {buildPlayerHtml} from './playerHtml';

const OPTIONS = {
  videoUrl: 'https://berm.test/media/lap.mp4',
  posterUrl: 'https://berm.test/media/lap.mp4/thumbnail',
  label: 'Onboard lap',
};

test.each(Object.keys(OPTIONS))('escapes markup in %s', name => {
  const html = buildPlayerHtml({...OPTIONS, [name]: '"><b>&'});

  expect(html).toContain('="&quot;&gt;&lt;b&gt;&amp;"');
  expect(html).not.toContain('<b>');
});
