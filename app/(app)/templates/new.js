export { TemplateBuilderScreen as default } from '../../../src/screens/templates/TemplateBuilderScreen';
