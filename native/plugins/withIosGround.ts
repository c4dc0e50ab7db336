import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
  withDangerousMod,
} from 'expo/config-plugins';

const TEMPLATE_ARTWORK = /^ *<(subviews|constraints|resources)>[\s\S]*?<\/\1>\n/gm;

/** Paints the launch screen and the root view in one colour, so that no white shows between them. */
const withIosGround: ConfigPlugin<string> = (config, colour) => {
  const [red, green, blue] = [1, 3, 5].map((at) =>
    (parseInt(colour.slice(at, at + 2), 16) / 255).toFixed(4),
  );

  config = withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: `  override func customize(_ rootView: UIView) {
    super.customize(rootView)
    rootView.backgroundColor = UIColor(red: ${red}, green: ${green}, blue: ${blue}, alpha: 1)
  }`,
      tag: 'root-view-colour',
      anchor: /^class ReactNativeDelegate/,
      offset: 1,
      comment: '  //',
    }).contents;
    return mod;
  });
  return withDangerousMod(config, [
    'ios',
    async (mod) => {
      const { platformProjectRoot, projectName = '' } = mod.modRequest;
      const file = join(platformProjectRoot, projectName, 'SplashScreen.storyboard');
      const storyboard = (await readFile(file, 'utf8'))
        .replace(TEMPLATE_ARTWORK, '')
        .replace(
          /<color key="backgroundColor"[^>]*>/,
          `<color key="backgroundColor" red="${red}" green="${green}" blue="${blue}" alpha="1" colorSpace="custom" customColorSpace="sRGB"/>`,
        );
      await writeFile(file, storyboard);
      return mod;
    },
  ]);
};

export default withIosGround;
