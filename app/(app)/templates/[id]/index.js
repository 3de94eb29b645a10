export { TemplateScreen as default } from '../../../../src/screens/templates/TemplateScreen';
