// The little of React Native that the generated header and our module name.
// Its real headers need UIKit.

#import <Foundation/Foundation.h>
#import <memory>

typedef void (^RCTPromiseResolveBlock)(id);
typedef void (^RCTPromiseRejectBlock)(NSString *, NSString *, NSError *);

#define JSI_EXPORT

namespace facebook::react {
struct EventEmitterCallback {};
struct TurboModule {};
struct ObjCTurboModule : TurboModule {
  struct InitParams {};
};
}

@class EventEmitterCallbackWrapper;

@protocol RCTBridgeModule
+ (NSString *)moduleName;
@end

@protocol RCTTurboModule
- (std::shared_ptr<facebook::react::TurboModule>)getTurboModule:
    (const facebook::react::ObjCTurboModule::InitParams &)params;
@end
