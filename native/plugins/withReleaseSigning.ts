import { CodeGenerator, type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const DEBUG_KEY_IN_RELEASE = /(release \{\n)(?: *\/\/.*\n)*( *signingConfig signingConfigs\.)debug/;

const RELEASE_KEY = `        release {
            def missing = ['STORE_FILE', 'STORE_PASSWORD', 'KEY_ALIAS', 'KEY_PASSWORD']
                .collect { 'QUARTER_TURN_' + it }
                .findAll { !project.findProperty(it) }
            if (missing.isEmpty()) {
                storeFile project.file(project.property('QUARTER_TURN_STORE_FILE'))
                storePassword project.property('QUARTER_TURN_STORE_PASSWORD')
                keyAlias project.property('QUARTER_TURN_KEY_ALIAS')
                keyPassword project.property('QUARTER_TURN_KEY_PASSWORD')
            } else {
                project.gradle.taskGraph.whenReady { graph ->
                    if (graph.hasTask(':app:packageRelease') || graph.hasTask(':app:signReleaseBundle')) {
                        throw new GradleException("A release needs \${missing.join(', ')}. See docs/phone.md.")
                    }
                }
            }
        }`;

/** The template signs releases with its public debug key; this asks for a key of one's own. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents.replace(DEBUG_KEY_IN_RELEASE, '$1$2release'),
      newSrc: RELEASE_KEY,
      tag: 'release-key',
      anchor: /signingConfigs \{/,
      offset: 1,
      comment: '        //',
    }).contents;
    return mod;
  });

export default withReleaseSigning;
