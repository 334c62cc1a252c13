// On a phone FlashList keeps the row in view still by itself, through the scroll view's maintainVisibleContentPosition.
export { FlashList as AnchoredList } from '@shopify/flash-list';
