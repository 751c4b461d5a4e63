export {default as RecoveryScreen} from './RecoveryScreen';
export {default as SaveFailureBanner} from './SaveFailureBanner';
