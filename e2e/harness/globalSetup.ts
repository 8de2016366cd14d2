export {buildPreview as default} from '@samewhere/dev/preview/buildPreview';
