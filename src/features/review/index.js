import ReviewScreen from './ReviewScreen';

export const reviewScreens = [{name: 'Review', component: ReviewScreen}];
